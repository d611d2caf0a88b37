<resources>
    <color name="app_background">#F5F0E1</color>
    <color name="app_text">#1B1814</color>
    <color name="app_primary">#2A5BDB</color>
</resources>
