<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/teal" />
    <foreground android:drawable="@mipmap/ic_launcher_foreground" />
    <!-- A themed icon uses only this layer's shape. -->
    <monochrome android:drawable="@mipmap/ic_launcher_foreground" />
</adaptive-icon>
