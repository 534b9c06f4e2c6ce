<resources>
    <string name="app_name">Tezgah</string>
</resources>
