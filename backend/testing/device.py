from rest_framework.test import APIClient

from accounts.sessions import create_session


class Device:
    """A signed-in client that calls the API in this process."""

    def __init__(self, user):
        self.user = user
        self.session = create_session(user=user)
        self.farm_id = str(self.session.farm_id)
        self.client = APIClient(headers={"Authorization": f"Bearer {self.session.access_token}"})

    def push(self, *changes):
        response = self.client.post("/sync/push", {"changes": changes})
        assert response.status_code == 200, response.content
        return response.json()["results"]

    def pull(self, since=None):
        response = self.client.get("/sync/pull", {"since": since} if since else {})
        assert response.status_code == 200, response.content
        return response.json()

    def refresh(self):
        return APIClient().post("/auth/refresh", {"refreshToken": self.session.refresh_token})

    def upload_photo(self, photo_id, content):
        return self.client.put(f"/photos/{photo_id}", content, content_type="image/jpeg")
