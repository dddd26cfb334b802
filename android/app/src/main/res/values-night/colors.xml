<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="brand">#22C7B5</color>
    <color name="window_background">#131416</color>
</resources>
