<resources>
  <!-- The path of assets/arch.svg, 48 wide and 60 high. -->
  <string name="arch_path" translatable="false">M24 0C20 8 0 13 0 30v26a4 4 0 0 0 4 4h40a4 4 0 0 0 4 -4V30C48 13 28 8 24 0ZM14.62 35.88L20.4 41.66L33.78 26.98A3 3 0 0 1 38.22 31.02L22.72 48.02A3 3 0 0 1 18.38 48.12L10.38 40.12A3 3 0 0 1 14.62 35.88Z</string>
</resources>
