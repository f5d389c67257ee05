<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="62"
    android:viewportHeight="62">
    <group android:translateX="-23" android:translateY="-23">
        <path android:pathData="M29,54a25,25 0 1,0 50,0a25,25 0 1,0 -50,0z" android:strokeColor="#FFFFFF" android:strokeWidth="6" />
        <path
            android:pathData="M39,54.5h8l4.2,-9.5l6.3,18l3.8,-8.5h7.7"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4.5" />
    </group>
</vector>
