<?xml version="1.0" encoding="utf-8"?>
<!-- Visible until the first screen renders. 288dp is the icon size of Android 12's own splash. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/surface" />
    <item
        android:width="288dp"
        android:height="288dp"
        android:drawable="@drawable/logo"
        android:gravity="center" />
</layer-list>
