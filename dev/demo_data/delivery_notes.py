"""The dispatch note number and photo of a demo delivery."""

from io import BytesIO
from random import Random

from PIL import Image, ImageDraw

from demo_data.workshop import Json, Workshop

PHOTO_DAY_COUNT = 14  # Older deliveries have no photo, which keeps loading fast.


def build_attachments(workshop: Workshop, order: Json) -> Json:
    random = workshop.create_random(order["no"])
    attachments: Json = {"dispatchNoteNo": f"A-{random.randint(100000, 999999)}"}
    if workshop.days_ago <= PHOTO_DAY_COUNT:
        upload = (_draw_dispatch_note(attachments["dispatchNoteNo"], random), "irsaliye.jpg")
        photo = workshop.clients["warehouse"].send("POST", "/media", data={"file": upload})
        attachments["photoKeys"] = [photo["key"]]
    return attachments


def _draw_dispatch_note(number: str, random: Random) -> BytesIO:
    desk_color = random.choice(["#8a96a3", "#a69579"])
    image = Image.new("RGB", (600, 800), desk_color)
    canvas = ImageDraw.Draw(image)
    canvas.rectangle((80, 90, 520, 710), fill="#fbfaf6")
    canvas.text((120, 140), f"No: {number}", fill="#233e55", font_size=40)
    for top in range(250, 660, 56):
        canvas.rectangle((120, top, random.randint(340, 480), top + 8), fill="#b9c5d1")
    output = BytesIO()
    image.rotate(random.uniform(-6, 6), Image.Resampling.BICUBIC, fillcolor=desk_color).save(
        output, "JPEG"
    )
    output.seek(0)
    return output
