<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/teal" />
    <item android:width="162dp" android:height="162dp" android:gravity="center" android:drawable="@mipmap/ic_launcher_foreground" />
</layer-list>
