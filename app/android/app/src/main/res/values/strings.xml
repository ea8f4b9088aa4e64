<resources>
    <string name="app_name">Featherline</string>
</resources>
