<resources>
    <color name="app_background">#171014</color>
    <color name="app_primary">#F2A7C4</color>
</resources>
