<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="brand">#5e6ad2</color>
    <color name="page">#f2f1ed</color>
    <color name="accent">#a73500</color>
</resources>
