<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="150"
    android:viewportHeight="150">
    <group android:translateX="25" android:translateY="25">
        <path
            android:pathData="M54 47 A7 7 0 0 0 40 47 A14 14 0 0 0 68 47 A21 21 0 0 0 26 47 A28 28 0 0 0 54 75 M66 75 H77"
            android:strokeColor="#ffffff"
            android:strokeLineCap="round"
            android:strokeWidth="7" />
    </group>
</vector>
