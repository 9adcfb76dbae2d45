<resources>
    <color name="background">#0F1612</color>
    <color name="primary">#8FD0A6</color>
</resources>
