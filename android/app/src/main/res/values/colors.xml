<resources>
    <color name="primary">#008080</color>
    <color name="background">#EFF5F5</color>
    <color name="bootsplash_background">#E4F1EF</color>
</resources>
