<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:fillColor="#2A5BDB" android:pathData="M37,35L52,39.6V58.4L37,63Z" />
    <path android:fillColor="#C8291F" android:pathData="M51.6,39.48L83,49L51.6,58.52Z" />
    <path android:fillColor="#FCF8EE" android:pathData="M40.1,49a4.4,4.4 0,1 0,8.8 0a4.4,4.4 0,1 0,-8.8 0Z" />
    <path android:fillColor="#1B1814" android:pathData="M34.4,32.5H37.2V108H34.4Z" />
</vector>
