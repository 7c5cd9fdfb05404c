<resources>
    <string name="app_name">Ledgerline</string>
</resources>
