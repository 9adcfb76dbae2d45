<resources>
    <string name="app_name">Bracken</string>
</resources>
