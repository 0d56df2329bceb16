<resources>
    <string name="tracking_channel_name">Ubicación compartida</string>
    <string name="tracking_channel_description">Se muestra siempre que compartes tu ubicación. Si la desactivas, dejas de compartirla.</string>
    <string name="message_channel_name">Alertas y recordatorios</string>
    <string name="message_channel_description">Alertas de geocercas y avisos sobre tu jornada.</string>
    <string name="resume_notification_title">Comprobando la ubicación compartida…</string>
</resources>
