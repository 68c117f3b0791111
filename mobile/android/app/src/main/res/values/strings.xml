<resources>
    <string name="app_name">Rispondo</string>
</resources>
