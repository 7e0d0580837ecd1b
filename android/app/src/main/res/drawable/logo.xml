<?xml version="1.0" encoding="utf-8"?>
<!-- src/assets/logo.svg, scaled into the 66dp safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.6"
        android:scaleY="0.6"
        android:translateX="25.2"
        android:translateY="23.2">
        <path
            android:fillColor="#FFC83D"
            android:pathData="M6,48 a2,2 0 0 1 0.59,-1.41 l11,-11 a2,2 0 0 1 2.82,0 l11,11 a2,2 0 0 1 0.59,1.41 V76 a2,2 0 0 1 -2,2 h-6.5 V66 a4.5,4.5 0 0 0 -9,0 V78 h-6.5 a2,2 0 0 1 -2,-2 Z" />
        <path
            android:fillColor="#14A07E"
            android:pathData="M35,31 a2,2 0 0 1 0.59,-1.41 l11,-11 a2,2 0 0 1 2.82,0 l11,11 a2,2 0 0 1 0.59,1.41 V76 a2,2 0 0 1 -2,2 h-6.5 V66 a4.5,4.5 0 0 0 -9,0 V78 h-6.5 a2,2 0 0 1 -2,-2 Z M43.5,39 a4.5,4.5 0 0 0 9,0 a4.5,4.5 0 0 0 -9,0 Z" />
        <path
            android:fillColor="#FF8566"
            android:pathData="M64,42 a2,2 0 0 1 0.59,-1.41 l11,-11 a2,2 0 0 1 2.82,0 l11,11 a2,2 0 0 1 0.59,1.41 V76 a2,2 0 0 1 -2,2 h-6.5 V66 a4.5,4.5 0 0 0 -9,0 V78 h-6.5 a2,2 0 0 1 -2,-2 Z" />
    </group>
</vector>
