<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:pathData="M26,54a28,28 0 1,0 56,0a28,28 0 1,0 -56,0z">
        <aapt:attr name="android:fillColor">
            <gradient android:type="linear" android:startX="32" android:startY="32" android:endX="76" android:endY="76">
                <item android:offset="0" android:color="#F0DDB4" />
                <item android:offset="0.5" android:color="#BC955C" />
                <item android:offset="1" android:color="#8A6530" />
            </gradient>
        </aapt:attr>
    </path>
    <path android:fillColor="@color/primary_dark" android:pathData="M33,54a21,21 0 1,0 42,0a21,21 0 1,0 -42,0z" />
    <path
        android:pathData="M39,54.5h8l4.2,-9.5l6.3,18l3.8,-8.5h7.7"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2.8" />
</vector>
