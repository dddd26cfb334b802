<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="bootsplash_background">#131416</color>
    <color name="brand">#03756D</color>
    <color name="launcher_background">#131416</color>
    <color name="window_background">#F9FAFB</color>
</resources>
