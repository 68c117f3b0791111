<resources>
    <color name="app_background">#F6F2FF</color>
    <color name="app_primary">#6D28D9</color>
    <color name="launch_icon_background">#7C3AED</color>
</resources>
