<!-- The glyph of assets/icon.svg, centred in the adaptive icon's safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="18" android:translateY="18">
        <path
            android:pathData="M23.5,44.5 a8.5,8.5 0 0 1 0,-17 a8.5,8.5 0 0 1 0,17 h25 a8.5,8.5 0 0 0 0,-17 a8.5,8.5 0 0 0 0,17"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="4.5" />
    </group>
</vector>
