<resources>
    <color name="background">#F6F4EE</color>
    <color name="primary">#1F5A3D</color>
</resources>
