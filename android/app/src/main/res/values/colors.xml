<resources>
    <color name="bootsplash_background">#000000</color>
    <color name="brand">#62C268</color>
    <color name="control_accent">#256B29</color>
</resources>
