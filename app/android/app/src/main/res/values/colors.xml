<resources>
    <color name="app_background">#FFFFFF</color>
    <color name="app_primary">#7B2450</color>
    <color name="icon_background">#7B2450</color>
</resources>
