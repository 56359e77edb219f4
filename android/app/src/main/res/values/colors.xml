<!-- Made by npm run assets:brand. -->
<resources>
    <color name="mark_ground">#28553F</color>
    <color name="page_ground">#F1E7D2</color>
    <color name="text_selection">#28553F</color>
</resources>
