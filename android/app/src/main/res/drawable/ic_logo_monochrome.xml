<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:pathData="M29,54a25,25 0 1,0 50,0a25,25 0 1,0 -50,0z" android:strokeColor="#FFFFFF" android:strokeWidth="6" />
    <path
        android:pathData="M39,54.5h8l4.2,-9.5l6.3,18l3.8,-8.5h7.7"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="3.2" />
</vector>
