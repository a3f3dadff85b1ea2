<resources>
    <color name="ground">#f4f4f4</color>
    <color name="ink">#111111</color>
    <color name="icon_ground">#111111</color>
</resources>
