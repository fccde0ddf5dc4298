<?xml version="1.0" encoding="utf-8"?>
<!-- The devices that open the app when plugged in. Vendors are decimal. -->
<resources>
  <!-- CDC-ACM: its control and data interfaces -->
  <usb-device class="2" />
  <usb-device class="10" />
  <!-- FTDI -->
  <usb-device vendor-id="1027" />
  <!-- Silicon Labs CP210x -->
  <usb-device vendor-id="4292" />
  <!-- WCH CH340 -->
  <usb-device vendor-id="6790" />
  <!-- Prolific PL2303 -->
  <usb-device vendor-id="1659" />
</resources>
