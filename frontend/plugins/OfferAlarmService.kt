package realestatelead.offers

import android.app.NotificationManager
import android.content.Context
import android.os.Build
import expo.modules.notifications.notifications.model.Notification
import expo.modules.notifications.notifications.model.NotificationBehaviorRecord
import expo.modules.notifications.service.NotificationsService
import expo.modules.notifications.service.delegates.ExpoPresentationDelegate
import expo.modules.notifications.service.interfaces.PresentationDelegate

/** Takes the place of expo-notifications' own receiver, which has the lowest priority for this purpose. */
class OfferAlarmService : NotificationsService() {
  override fun getPresentationDelegate(context: Context): PresentationDelegate = OfferAlarmDelegate(context)
}

/** Makes an offer's notification an alarm, whether the app raised it or the relay did while the app was dead. */
class OfferAlarmDelegate(context: Context) : ExpoPresentationDelegate(context) {
  override suspend fun createNotification(
    notification: Notification,
    notificationBehavior: NotificationBehaviorRecord?
  ): android.app.Notification {
    val plain = super.createNotification(notification, notificationBehavior)
    val data = notification.notificationRequest.content.body ?: return plain
    if (Build.VERSION.SDK_INT < Build.VERSION_CODES.O || data.optString("type") != "offer.new") return plain

    val builder = android.app.Notification.Builder.recoverBuilder(context, plain)
      .setCategory(android.app.Notification.CATEGORY_ALARM)
      // The socket's copy and the relay's share a tag, so the second only updates the first.
      .setOnlyAlertOnce(true)
      // Ends the ringing even if the app never runs again. The relay's copy does not know the time left.
      .setTimeoutAfter(data.optLong("ms_left", 60_000L))

    // The app keeps one such channel: the one that fits the agent's sound and vibration switches.
    val manager = context.getSystemService(Context.NOTIFICATION_SERVICE) as NotificationManager
    val channel = manager.notificationChannels.firstOrNull { it.id.startsWith("offers_") }
    if (channel != null) builder.setChannelId(channel.id)

    val alarm = builder.build()
    alarm.flags = alarm.flags or android.app.Notification.FLAG_INSISTENT
    return alarm
  }
}
