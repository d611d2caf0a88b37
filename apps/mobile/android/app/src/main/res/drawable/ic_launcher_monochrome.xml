<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:fillColor="#000000" android:fillType="evenOdd" android:pathData="M37,35L51,39.3V58.7L37,63ZM40.1,49a4.4,4.4 0,1 0,8.8 0a4.4,4.4 0,1 0,-8.8 0Z" />
    <path android:fillColor="#000000" android:pathData="M53,39.9L83,49L53,58.1Z" />
    <path android:fillColor="#000000" android:pathData="M34.4,32.5H37.2V78H34.4Z" />
</vector>
