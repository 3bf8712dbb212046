<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="page">#08090a</color>
    <color name="accent">#858edd</color>
</resources>
