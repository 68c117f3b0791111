<!-- The glyph of assets/icon.svg, cropped for the status bar. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="50"
    android:viewportHeight="50">
    <group android:translateX="-11" android:translateY="-11">
        <path
            android:pathData="M23.5,44.5 a8.5,8.5 0 0 1 0,-17 a8.5,8.5 0 0 1 0,17 h25 a8.5,8.5 0 0 0 0,-17 a8.5,8.5 0 0 0 0,17"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4.5" />
    </group>
</vector>
