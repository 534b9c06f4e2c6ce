def list_notifications(api):
    """Return the member's inbox, newest first."""
    return api.get("/notifications")["items"]


def count_notifications(api):
    return len(list_notifications(api))


def list_notification_texts(api):
    return [(item["title"], item["body"]) for item in list_notifications(api)]
