<resources>
    <string name="app_name" translatable="false">Dayrounds</string>
    <string name="tracking_channel_name">Location sharing</string>
    <string name="tracking_channel_description">Shown whenever location sharing is on. Turning this off stops sharing.</string>
    <string name="message_channel_name">Alerts and reminders</string>
    <string name="message_channel_description">Geofence alerts and updates about your work day.</string>
    <string name="resume_notification_title">Checking location sharing…</string>
</resources>
