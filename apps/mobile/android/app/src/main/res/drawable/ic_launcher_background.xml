<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:fillColor="#F5F0E1" android:pathData="M0,0H108V108H0Z" />
    <path android:fillColor="#EBB93A" android:pathData="M60,49a21,21 0,1 0,42 0a21,21 0,1 0,-42 0Z" />
</vector>
