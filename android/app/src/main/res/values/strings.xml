<resources>
  <string name="app_name">Hudur</string>
  <string name="expo_system_ui_user_interface_style" translatable="false">automatic</string>
  <!-- The app's language sets the layout direction, so React Native must not mirror by the phone's. -->
  <string name="ExpoLocalization_supportsRTL" translatable="false">false</string>
</resources>
