<!-- The gradient of assets/icon.svg, across the 72 dp that a launcher shows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:pathData="M0,0 h108 v108 h-108 z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:type="linear"
                android:startX="18"
                android:startY="18"
                android:endX="90"
                android:endY="90">
                <item android:offset="0" android:color="#5B21B6" />
                <item android:offset="0.55" android:color="#7C3AED" />
                <item android:offset="1" android:color="#B428C8" />
            </gradient>
        </aapt:attr>
    </path>
</vector>
