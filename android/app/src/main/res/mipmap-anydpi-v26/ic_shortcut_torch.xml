<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/launch_background" />
    <foreground android:drawable="@drawable/ic_shortcut_torch_foreground" />
</adaptive-icon>
