"""Draws the site pictures that the sample reports use as photos. Coordinates are pixels."""

from random import Random

from PIL import Image, ImageDraw, ImageFilter, ImageOps

WIDTH, HEIGHT = 2400, 1800
GROUND_Y = 1300
# Relative to the center of the flame's base, in units of its height.
FLAME_OUTLINE = [
    (-0.25, 0),
    (-0.36, 0.25),
    (-0.27, 0.6),
    (-0.16, 0.45),
    (0.04, 1),
    (0.16, 0.52),
    (0.3, 0.68),
    (0.36, 0.25),
    (0.25, 0),
]


def draw_roof_fire() -> Image.Image:
    image = _draw_background(top_color="#141b3a", horizon_color="#d9662f", ground_color="#1c1820")
    _draw_smoke(image, color="#17131a")
    _draw_glow(image, center=(1150, 800), radius=420, color="#ff8a2b")
    draw = ImageDraw.Draw(image)
    for color, scale in [("#e0391b", 1.0), ("#ff9422", 0.75), ("#ffe27a", 0.5)]:
        for center_x, height in [(860, 400), (1130, 640), (1400, 460)]:
            size = height * scale
            draw.polygon([(center_x + x * size, 900 - y * size) for x, y in FLAME_OUTLINE], fill=color)
    _draw_plant(image, wall_color="#2e2836", trim_color="#1f1b27", window_color="#ffb648")
    _draw_fire_engine(image)
    return image


def draw_smoking_plant() -> Image.Image:
    image = _draw_background(top_color="#5f8fc2", horizon_color="#f6dcba", ground_color="#565a63")
    _draw_smoke(image, color="#3b3a40")
    _draw_plant(image, wall_color="#d5cec2", trim_color="#7d7f86", window_color="#3d5470")
    _draw_fire_engine(image)
    return image


def draw_flooded_yard() -> Image.Image:
    image = _draw_background(top_color="#37485e", horizon_color="#c9d6dc", ground_color="#565a63")
    _draw_plant(image, wall_color="#e3e6e4", trim_color="#35618a", window_color="#283c52")
    _draw_water(image, level_y=1240, color="#3f6272")
    draw = ImageDraw.Draw(image, "RGBA")
    random = Random(1)
    for _ in range(500):
        x, y = random.randrange(WIDTH), random.randrange(HEIGHT)
        draw.line((x, y, x - 18, y + 70), fill="#ffffff40", width=3)
    return image


def draw_flooded_warehouse() -> Image.Image:
    image = _draw_warehouse()
    _draw_water(image, level_y=1230, color="#39586a")
    return image


def draw_closed_aisle() -> Image.Image:
    image = _draw_warehouse()
    draw = ImageDraw.Draw(image)
    for x, y, rotation in [(980, 1400, 0), (1220, 1385, 28), (1450, 1440, 0)]:
        draw.regular_polygon((x, y, 140), 4, rotation, fill="#c9975c", outline="#9a6d3b", width=8)
    for x in (560, 1840):
        draw.polygon([(x - 24, 1240), (x + 24, 1240), (x + 120, 1680), (x - 120, 1680)], fill="#f26a1b")
        draw.polygon([(x - 59, 1400), (x + 59, 1400), (x + 81, 1500), (x - 81, 1500)], fill="white")
        draw.rounded_rectangle((x - 170, 1670, x + 170, 1710), 12, fill="#24262b")
    _draw_hazard_stripe(image, left=560, right=1840, top=1260)
    return image


def draw_stopped_line() -> Image.Image:
    image = _draw_hall()
    _draw_glow(image, center=(1500, 330), radius=170, color="#ff3b2f")
    draw = ImageDraw.Draw(image)
    draw.rectangle((1490, 420, 1510, 520), fill="#20252c")
    draw.rounded_rectangle((1460, 270, 1540, 430), 30, fill="#ff5a4a", outline="#ffd0c8", width=6)
    draw.rounded_rectangle((760, 500, 1640, 1400), 40, fill="#2f7f86")
    draw.rounded_rectangle((880, 700, 1520, 1160), 20, fill="#16232b")
    draw.rectangle((1150, 700, 1250, 860), fill="#b9c2c9")
    draw.rectangle((1000, 860, 1400, 940), fill="#8794a0")
    draw.rounded_rectangle((1020, 545, 1380, 655), 14, fill="#16232b")
    draw.text((1200, 600), "FAULT", fill="#ff5a4a", anchor="mm", font_size=84)
    for x in range(100, WIDTH, 340):
        draw.rectangle((x + 60, 1220, x + 100, 1440), fill="#2a3038")
        draw.rounded_rectangle((x, 1070, x + 160, 1160), 14, fill="#d3d9de")
    draw.rectangle((0, 1150, WIDTH, 1230), fill="#20252c")
    for x in range(40, WIDTH, 80):
        draw.circle((x, 1190), 24, fill="#77828d")
    _draw_hazard_stripe(image, left=0, right=WIDTH, top=1560)
    return image


def _draw_background(*, top_color: str, horizon_color: str, ground_color: str) -> Image.Image:
    image = Image.new("RGB", (WIDTH, HEIGHT), ground_color)
    image.paste(ImageOps.colorize(Image.linear_gradient("L").resize((WIDTH, GROUND_Y)), top_color, horizon_color))
    return image


def _draw_plant(image: Image.Image, *, wall_color: str, trim_color: str, window_color: str) -> None:
    draw = ImageDraw.Draw(image)
    draw.polygon([(400, 380), (490, 380), (520, GROUND_Y), (370, GROUND_Y)], fill=trim_color)
    for x in (1990, 2180):
        draw.rounded_rectangle((x, 760, x + 170, GROUND_Y), 80, fill=trim_color, corners=(True, True, False, False))
    for x in range(260, 1940, 280):
        draw.polygon([(x, 900), (x + 280, 760), (x + 280, 900)], fill=trim_color)
    draw.rectangle((260, 900, 1940, GROUND_Y), fill=wall_color)
    for x in range(320, 1860, 160):
        draw.rectangle((x, 960, x + 110, 1050), fill=window_color)
    for x in (420, 800, 1560):
        for y in range(1120, GROUND_Y, 30):
            draw.rectangle((x, y, x + 260, y + 25), fill=trim_color)


def _draw_fire_engine(image: Image.Image) -> None:
    _draw_glow(image, center=(1130, 1290), radius=70, color="#5aa9ff")
    draw = ImageDraw.Draw(image)
    draw.rounded_rectangle((1095, 1280, 1165, 1320), 12, fill="#cfe6ff")
    draw.rounded_rectangle((1020, 1310, 1820, 1580), 36, fill="#c62f1e")
    draw.rounded_rectangle((1050, 1345, 1210, 1445), 16, fill="#1f2c3d")
    draw.rectangle((1020, 1490, 1820, 1512), fill="#f4d46a")
    for x in range(1270, 1780, 175):
        draw.rounded_rectangle((x, 1345, x + 155, 1470), 8, fill="#c5cad0")
    for x in range(1260, 1800, 60):
        draw.rectangle((x, 1262, x + 66, 1306), outline="#c5cad0", width=8)
    for x in (1180, 1660):
        draw.circle((x, 1590), 70, fill="#9aa1a9", outline="#0e0e12", width=36)


def _draw_hall() -> Image.Image:
    image = _draw_background(top_color="#242d3a", horizon_color="#8d9aa6", ground_color="#666c73")
    draw = ImageDraw.Draw(image, "RGBA")
    for x in range(400, WIDTH, 800):
        draw.polygon([(x - 110, 130), (x + 110, 130), (x + 400, GROUND_Y), (x - 400, GROUND_Y)], fill="#fff6d818")
        draw.line((x, 0, x, 110), fill="#14181f", width=8)
        draw.rounded_rectangle((x - 120, 105, x + 120, 135), 14, fill="#fff6d8")
    return image


def _draw_warehouse() -> Image.Image:
    image = _draw_hall()
    draw = ImageDraw.Draw(image)
    random = Random(2)
    for shelf_y in (590, 930, 1270):
        for x in range(20, WIDTH, 200):
            top = shelf_y - random.randrange(140, 260)
            draw.rectangle((x, top, x + 165, shelf_y), fill=random.choice(["#c9975c", "#b98549", "#dbb07a"]))
            draw.rectangle((x + 70, top, x + 95, top + 60), fill="#efdcb8")
            draw.rectangle((x + 20, shelf_y - 60, x + 75, shelf_y - 25), fill="#f7f5f0")
        draw.rectangle((0, shelf_y, WIDTH, shelf_y + 32), fill="#e2701f")
    for x in range(0, WIDTH + 1, 600):
        draw.rectangle((x - 16, 290, x + 16, GROUND_Y + 20), fill="#24508f")
    return image


def _draw_hazard_stripe(image: Image.Image, *, left: int, right: int, top: int) -> None:
    draw = ImageDraw.Draw(image)
    bottom = top + 56
    draw.rectangle((left, top, right, bottom), fill="#f7c928")
    for x in range(left, right, 160):
        draw.polygon([(x + 50, top), (x + 130, top), (x + 80, bottom), (x, bottom)], fill="#1c1d21")


def _draw_glow(image: Image.Image, *, center: tuple[int, int], radius: int, color: str) -> None:
    mask = Image.new("L", image.size)
    ImageDraw.Draw(mask).circle(center, radius, fill=210)
    image.paste(color, mask=mask.filter(ImageFilter.GaussianBlur(radius / 2)))


def _draw_smoke(image: Image.Image, *, color: str) -> None:
    draw = ImageDraw.Draw(image, "RGBA")
    random = Random(3)
    for altitude in range(0, 950, 6):
        spread = 50 + altitude * 0.3
        x = 1120 + altitude**2 / 1300 + random.uniform(-spread, spread)
        draw.circle((x, 860 - altitude), random.uniform(0.5, 0.9) * spread + 30, fill=f"{color}26")


def _draw_water(image: Image.Image, *, level_y: int, color: str) -> None:
    depth = HEIGHT - level_y
    reflection = ImageOps.flip(image.crop((0, level_y - depth, WIDTH, level_y))).filter(ImageFilter.BoxBlur((30, 6)))
    image.paste(Image.blend(reflection, Image.new("RGB", reflection.size, color), 0.65), (0, level_y))
    draw = ImageDraw.Draw(image, "RGBA")
    random = Random(4)
    for _ in range(140):
        x, y = random.randrange(-200, WIDTH), random.randrange(level_y, HEIGHT)
        draw.ellipse((x, y, x + random.randrange(90, 340), y + 7), fill="#ffffff30")
