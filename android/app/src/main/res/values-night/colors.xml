<resources>
    <color name="control_accent">@color/brand</color>
</resources>
