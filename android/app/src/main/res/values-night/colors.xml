<resources>
  <color name="splashscreen_background">#0F0B1E</color>
  <color name="windowBackground">#0F0B1E</color>
  <color name="colorPrimary">#A5B4FC</color>
</resources>
