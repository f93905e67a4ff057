<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <path
        android:pathData="M8,16h80M20,16v11M48,16v11M76,16v11M20,44v26h7M20,59h5M76,44v26h7M76,59h5M48,44v36h8M48,69h6M12,36a8,8 0,1 0,16 0a8,8 0,1 0,-16 0M40,36a8,8 0,1 0,16 0a8,8 0,1 0,-16 0M68,36a8,8 0,1 0,16 0a8,8 0,1 0,-16 0"
        android:strokeColor="#FFFFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="7" />
</vector>
