<resources>
    <color name="ground">#000000</color>
    <color name="ink">#f4f4f4</color>
    <color name="icon_ground">#111111</color>
</resources>
