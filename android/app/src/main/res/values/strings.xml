<resources>
    <string name="app_name">HamRadioToolkit</string>
</resources>
