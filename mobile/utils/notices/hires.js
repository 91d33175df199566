const target = (data) => ({ screen: "Hire", params: { id: data.hireId } });
const aboutHire = (icon, hue) => ({ icon, hue, target, body: ({ postTitle }) => postTitle });

export default {
	hire_cancelled: aboutHire("close-circle", "slate"),
	hire_last_day: aboutHire("calendar", "amber"),
	hire_terms_changed: aboutHire("swap-horizontal", "amber"),
	hire_note_changed: aboutHire("location", "sky"),
};
