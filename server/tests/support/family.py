"""Arranges and reads a circle's relations by first name."""


class Family:
    def __init__(self, user, circle_path):
        self.user = user
        self.circle_path = circle_path
        self.ids = {}

    def add_people(self, *names, **fields):
        for name in names:
            self.ids[name] = self.user.create_person(self.circle_path, name, **fields)["id"]

    def post_relation(self, from_name, to_name, relation_type="parent", user=None, **fields):
        body = {"from_person": self.ids[from_name], "to_person": self.ids[to_name], **fields}
        path = f"{self.circle_path}/relations"
        return (user or self.user).post(path, json={"type": relation_type, **body})

    def link(self, *arguments, **fields):
        return self.post_relation(*arguments, **fields).raise_for_status().json()

    def post_relative(self, name, kind, relative_name, gender=None, **fields):
        """Link `relative_name`, who is created unless they exist already."""
        if relative_name in self.ids:
            fields["relative_id"] = self.ids[relative_name]
        else:
            fields.setdefault("new_person", {"first_name": relative_name, "gender": gender})
        path = f"{self.circle_path}/people/{self.ids[name]}/relatives"
        return self.user.post(path, json={"kind": kind, **fields})

    def add_relative(self, *arguments, **fields):
        relative = self.post_relative(*arguments, **fields).raise_for_status().json()
        self.ids[relative["first_name"]] = relative["id"]

    def get_relations(self):
        return self.user.get_json(f"{self.circle_path}/relations")

    def get_links(self):
        """Return {(from name, qualifier, to name)}. A placeholder's name is "?"."""
        names = {person_id: name for name, person_id in self.ids.items()}
        return {
            (names.get(link["from_person"], "?"), link["qualifier"], names[link["to_person"]])
            for link in self.get_relations()
        }

    def get_labels(self, user=None):
        people = (user or self.user).get_json(f"{self.circle_path}/people")
        return {person["first_name"]: person["kinship_label"] for person in people}


def create_family(user, circle_path):
    """Return a family with one person, Anna, who is the user's own."""
    family = Family(user, circle_path)
    family.add_people("Anna", gender="female", is_me=True)
    return family
