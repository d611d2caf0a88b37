<resources>
    <color name="app_background">#13110E</color>
    <color name="app_text">#F5EEDF</color>
    <color name="app_primary">#7C9DF7</color>
</resources>
