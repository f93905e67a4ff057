"""Converts the screenshots that `docs/guide/` shows into its `images` directory."""

import re
from pathlib import Path

from PIL import Image, ImageOps

GUIDE_DIRECTORY = Path("docs/guide")
SCREENSHOT_DIRECTORY = Path("screenshots")
IMAGE_SIZE = (540, 1169)


def list_image_names() -> set[str]:
    text = "".join(path.read_text() for path in GUIDE_DIRECTORY.glob("*.md"))
    return set(re.findall(r"images/([\w-]+)\.webp", text))


def convert_screenshot(name: str) -> None:
    """A guest page's screenshot is taller than a phone, and is cropped to its top."""
    guest_page_path = SCREENSHOT_DIRECTORY / f"{name}.phone.png"
    app_screen_path = SCREENSHOT_DIRECTORY / f"{name}.light.png"
    with Image.open(guest_page_path if guest_page_path.exists() else app_screen_path) as screenshot:
        image = ImageOps.fit(screenshot, IMAGE_SIZE, Image.Resampling.LANCZOS, centering=(0.5, 0))
    image.save(GUIDE_DIRECTORY / "images" / f"{name}.webp", quality=85)


if __name__ == "__main__":
    for image_name in list_image_names():
        convert_screenshot(image_name)
