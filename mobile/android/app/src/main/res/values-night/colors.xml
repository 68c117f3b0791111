<resources>
    <color name="app_background">#131118</color>
    <color name="app_primary">#B9A0FF</color>
</resources>
