<resources>
    <color name="accent">#1E7326</color>
    <color name="bootsplash_background">#000000</color>
</resources>
