<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path android:fillColor="#FFFFFF" android:pathData="M2,12 c11,-1 19,4 23,14 C28,15 35,7 46,5 c-7,7 -11,16 -13,25 l-9,14 -1,-11 C19,23 12,16 2,12 z" />
</vector>
