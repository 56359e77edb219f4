<!-- Made by npm run assets:brand. -->
<resources>
    <color name="mark_ground">#28553F</color>
    <color name="page_ground">#211E19</color>
    <color name="text_selection">#A9D3B5</color>
</resources>
