<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path android:fillColor="#FFFFFF" android:pathData="M3,2H5V22H3Z" />
    <path android:fillColor="#FFFFFF" android:pathData="M5,3L10.5,4.9V13.1L5,15Z" />
    <path android:fillColor="#FFFFFF" android:pathData="M12,5.4L22,9L12,12.6Z" />
</vector>
