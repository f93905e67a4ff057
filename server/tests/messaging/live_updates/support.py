def receive_notifications(socket):
    while (message := socket.receive_json())["type"] == "changed":
        pass
    return message["items"]
